import { Children, Fragment, type ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { Renderer } from "react-native-marked";

import CorrectionCard from "@/components/grammar/CorrectionCard";
import LessonExample from "@/components/grammar/LessonExample";
import LessonParagraph from "@/components/grammar/LessonParagraph";
import LessonTable from "@/components/grammar/LessonTable";
import AppText from "@/components/ui/AppText";
import type { FontFamily } from "@/styles/typography";

const WORD_JOINER = "\u2060";

/**
 * Renders a lesson's Markdown with the app's themed components. A block quote holds an example and its translation;
 * a list item holds a mistake, its correction and the reason. Inline text inherits the size and color of its block.
 */
export class LessonRenderer extends Renderer {
    override heading(text: ReactNode): ReactNode {
        return (
            <AppText key={this.getKey()} role="heading" variant="title" className="mt-3">
                {text}
            </AppText>
        );
    }

    override paragraph(children: ReactNode[]): ReactNode {
        return <LessonParagraph key={this.getKey()}>{children}</LessonParagraph>;
    }

    override blockquote([sentence, translation]: ReactNode[]): ReactNode {
        return <LessonExample key={this.getKey()} sentence={sentence} translation={translation} />;
    }

    override list(_isOrdered: boolean, items: ReactNode[]): ReactNode {
        return <Fragment key={this.getKey()}>{items}</Fragment>;
    }

    override listItem(children: ReactNode[]): ReactNode {
        // Blank lines arrive as null children, which `toArray` drops.
        const [incorrect, correct, explanation] = Children.toArray(children);
        return <CorrectionCard key={this.getKey()} incorrect={incorrect} correct={correct} explanation={explanation} />;
    }

    override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
        return <LessonTable key={this.getKey()} header={header} rows={rows} />;
    }

    override text(text: ReactNode): ReactNode {
        return text;
    }

    override strong(children: ReactNode): ReactNode {
        return this.renderSpan(children, { fontFamily: "InterSemiBold" });
    }

    override em(children: ReactNode): ReactNode {
        // Prevents a line break inside a suffix such as "-ing".
        const content = typeof children === "string" ? children.replace(/^-/, `-${WORD_JOINER}`) : children;
        return this.renderSpan(content, { fontFamily: "InterItalic" });
    }

    override del(children: ReactNode): ReactNode {
        return this.renderSpan(children, { textDecorationLine: "line-through" });
    }

    private renderSpan(children: ReactNode, style: TextStyle & { fontFamily?: FontFamily }): ReactNode {
        return (
            <Text key={this.getKey()} style={style}>
                {children}
            </Text>
        );
    }
}
